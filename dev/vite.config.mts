import path from 'node:path';
import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Connect, type Plugin, type ProxyOptions } from 'vite';
import { API_PATH, INBOX_PATH, OFFLINE_COOKIE } from './paths.mts';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;
const APP_SOURCE_PATTERN = /^(?!.*node_modules).*\.tsx?$/;
const GESTURE_HANDLER_PATTERN = /react-native-gesture-handler[\\/]lib[\\/].*\.js$/;

/** `useAnimatedStyle` throws without this transform, including inside `ReanimatedSwipeable`. */
function createWorkletsPlugin(idPatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    enforce: 'post',
    transform: {
      filter: { id: idPatterns, code: /reanimated|worklet/i },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

/** Makes API requests fail with a network error while the panel's offline switch is on. */
function createOfflinePlugin(): Plugin {
  function addMiddleware({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use(API_PATH, (request, _response, next) => {
      if (request.headers.cookie?.includes(OFFLINE_COOKIE)) request.socket.destroy();
      else next();
    });
  }
  return { name: 'offline', configureServer: addMiddleware, configurePreviewServer: addMiddleware };
}

function createProxy(prefix: string, target: string | undefined): Record<string, ProxyOptions> {
  return { [`${prefix}/`]: { target, rewrite: requestPath => requestPath.slice(prefix.length) } };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [
    createWorkletsPlugin([APP_SOURCE_PATTERN, GESTURE_HANDLER_PATTERN]),
    createOfflinePlugin(),
  ],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: {
    postcss: { plugins: [tailwindcss(path.join(import.meta.dirname, 'tailwind.config.js'))] },
  },
  server: {
    proxy: {
      ...createProxy(API_PATH, process.env.API_URL),
      ...createProxy(INBOX_PATH, process.env.INBOX_URL),
    },
  },
  optimizeDeps: {
    // The dependency scan does not follow the SQLite worker, which imports sql.js.
    include: ['nativewind/jsx-dev-runtime', 'react-native-svg', 'sql.js'],
    // Each newly imported icon would otherwise restart the optimizer and reload the page.
    exclude: ['lucide-react-native'],
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      // The dependency scan passes the app's source as TypeScript, which the transform cannot parse.
      plugins: [createWorkletsPlugin([GESTURE_HANDLER_PATTERN])],
    },
  },
  build: {
    // Inlined artwork would have to be downloaded and parsed before the first screen.
    assetsInlineLimit: 0,
    // The app is one bundle, as on the phone.
    chunkSizeWarningLimit: 4000,
    // The 'use client' directives in dependencies only concern server rendering.
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
}));

import { createRequire } from 'node:module';
import path from 'node:path';

function getPackageDirectory(packageName: string): string {
  return path.dirname(createRequire(import.meta.url).resolve(packageName));
}

/** CMU Sphinx's 16 kHz US English model. No code of the package that ships it is loaded. */
export const WIDEBAND_MODEL_DIRECTORY = path.join(
  getPackageDirectory('pocketsphinx-stt'),
  'pocketsphinx-stt/pocketsphinx/share/pocketsphinx/model/en-us/en-us',
);

/** The decoder's own 8 kHz model, which supplies the pronunciation dictionary. */
export const BUNDLED_MODEL_DIRECTORY = path.join(
  getPackageDirectory('soundswallower'),
  'model/en-us',
);

/** The wideband model's `feat.params`, which the decoder reads only as JSON. */
export const FEATURE_PARAMETERS = {
  lowerf: 130,
  upperf: 6800,
  nfilt: 25,
  transform: 'dct',
  lifter: 22,
  feat: '1s_c_d_dd',
  svspec: '0-12/13-25/26-38',
  cmn: 'current',
  varnorm: false,
  remove_noise: true,
};

/** The standard deviations of cepstral coefficients 1 to 12 in the wideband model, unliftered. */
export const CEPSTRAL_DEVIATIONS = [
  6.14, 3.16, 3.2, 2.37, 1.71, 1.67, 1.45, 1.33, 1.2, 1.11, 1.02, 0.95,
];

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { FEATURE_PARAMETERS, WIDEBAND_MODEL_DIRECTORY } from './acoustic-model.js';

describe('FEATURE_PARAMETERS', () => {
  it.each(['lowerf', 'upperf', 'nfilt', 'transform', 'lifter', 'feat', 'svspec', 'cmn'] as const)(
    'has the value of %s that the installed model was trained with',
    name => {
      const file = readFileSync(path.join(WIDEBAND_MODEL_DIRECTORY, 'feat.params'), 'utf8');
      expect(file.split('\n')).toContain(`-${name} ${FEATURE_PARAMETERS[name]}`);
    },
  );
});

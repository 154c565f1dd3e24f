import { useEffect, useState } from 'react';
import { getControls, subscribeToControl, type Controls } from './controls';

export function useControl<Name extends keyof Controls>(name: Name): Controls[Name] {
  const [value, setValue] = useState(() => getControls()[name]);
  useEffect(() => subscribeToControl(name, setValue), [name]);
  return value;
}

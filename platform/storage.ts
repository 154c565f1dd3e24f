/** Small values that are not user data, such as "onboarding is done". */
export interface FlagStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Credentials {
  uid: string;
  token: string;
}

export interface Keychain {
  getCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

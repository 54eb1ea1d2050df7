export type LockSupport = 'supported' | 'noPasscode' | 'noPasscodeFallback';

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
  passcodeLabel: string;
}

export interface Biometrics {
  getLockSupport(): Promise<LockSupport>;
  /** Resolves to false if the user cancels. Rejects if the system aborts the prompt. */
  authenticate(prompt: AuthenticationPrompt): Promise<boolean>;
}

export interface HardwareServices {
  biometrics?: Biometrics;
}

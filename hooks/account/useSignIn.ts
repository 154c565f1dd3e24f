import { Keyboard } from 'react-native';
import { useDevice } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { requestCode, verifyCode } from '../../services/account/signIn';
import { signOut } from '../../services/account/signOut';
import { useAction } from '../useAction';

// The screens show a failure below their field, where the keyboard would cover it on a small phone.

export function useRequestCode(onSent: (email: string) => void) {
  return useAction(requestCode, {
    isExclusive: true,
    onSuccess: (_result, email) => onSent(email),
    onError: () => Keyboard.dismiss(),
  });
}

export function useVerifyCode(onError: (error: Error) => void) {
  const { haptics } = useDevice();
  const showToast = useShowToast();
  return useAction(verifyCode, {
    isExclusive: true,
    onSuccess: ({ isNewAccount }) => {
      haptics.play('success');
      showToast({
        message: isNewAccount
          ? 'You’re signed in with a new account.'
          : 'Welcome back. You’re signed in.',
      });
    },
    onError: error => {
      haptics.play('warning');
      Keyboard.dismiss();
      onError(error);
    },
  });
}

export function useSignOut() {
  const showToast = useShowToast();
  return useAction(signOut, {
    isExclusive: true,
    onSuccess: () => showToast({ message: 'Signed out. Your pantry stays on this phone.' }),
    onError: () => showToast({ message: 'You’re still signed in. Try again.' }),
  });
}

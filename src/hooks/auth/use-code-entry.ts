import { isAxiosError } from 'axios';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRefusal } from '@/api/errors';
import { showToast } from '@/components/ui/toast';
import { useCodeSignIn } from '@/hooks/auth/use-code-sign-in';
import { useCountdown } from '@/hooks/auth/use-countdown';
import { useRequestCode } from '@/hooks/auth/use-request-code';
import { CODE_LENGTH, parseCode } from '@/lib/auth/sign-in-code';

const RESEND_DELAY_SECONDS = 30;

interface CodeEntry {
  code: string;
  codeError: string | undefined;
  /** A failure that is not about the typed code. */
  requestError: Error | null;
  isVerifying: boolean;
  isResending: boolean;
  /** The time left of the lock that follows five wrong codes. */
  lockSeconds: number;
  resendSeconds: number;
  changeCode: (text: string) => void;
  submitCode: (code: string) => void;
  resendCode: () => void;
}

function getRetryAfterSeconds(error: Error): number {
  return isAxiosError(error) ? Number(error.response?.headers['retry-after'] ?? 0) : 0;
}

/** The state of the screen on which `email`'s code is typed. The last digit submits the code. */
export function useCodeEntry(email: string): CodeEntry {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errors, setErrors] = useState<{ code?: string; request?: Error }>({});
  const signIn = useCodeSignIn(email);
  const codeRequest = useRequestCode();
  const lockCountdown = useCountdown(0);
  const resendCountdown = useCountdown(RESEND_DELAY_SECONDS);

  function handleError(error: Error): void {
    const refusal = getRefusal(error);
    if (refusal?.code === 'invalid_code') {
      setCode('');
      setErrors({ code: refusal.message });
    } else if (refusal?.code === 'too_many_wrong_codes') {
      setCode('');
      lockCountdown.restart(getRetryAfterSeconds(error));
    } else {
      setErrors({ request: error });
    }
  }

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) {
      setErrors({ code: t('auth.code.incomplete') });
      return;
    }
    setErrors({});
    signIn.mutate(submittedCode, { onError: handleError });
  }

  function changeCode(text: string): void {
    const newCode = parseCode(text);
    if (newCode === code || signIn.isPending) return;
    setCode(newCode);
    setErrors({});
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  function resendCode(): void {
    setErrors({});
    codeRequest.mutate(email, {
      onError: handleError,
      onSuccess: () => {
        setCode('');
        resendCountdown.restart(RESEND_DELAY_SECONDS);
        showToast(t('auth.code.resent'));
      },
    });
  }

  return {
    code,
    codeError: errors.code,
    requestError: errors.request ?? null,
    isVerifying: signIn.isPending,
    isResending: codeRequest.isPending,
    lockSeconds: lockCountdown.remainingSeconds,
    resendSeconds: resendCountdown.remainingSeconds,
    changeCode,
    submitCode,
    resendCode,
  };
}

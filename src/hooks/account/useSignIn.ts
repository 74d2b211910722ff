import { useState } from 'react';
import { codeField, emailField, tidyCode, tidyEmail } from '../../utils/account/inputs';
import { language } from '../../utils/i18n/translate';
import { account, useAccount } from './useAccount';
import { useAttempt } from './useAttempt';

export function useSignIn() {
  const sentTo = useAccount(store => store.codeSentTo);
  const [email, setEmail] = useState(() => sentTo ?? useAccount.getState().state?.ended?.email ?? '');
  const [code, setCode] = useState('');
  const { run, forget, ...attempt } = useAttempt<'send' | 'resend' | 'signIn'>();

  async function askCode() {
    if (!emailField.isValidSync(email)) return 'badEmail';
    const address = tidyEmail(email);
    const failure = await account.askCode(address, language());
    if (failure) return failure;
    useAccount.setState({ codeSentTo: address });
    setCode('');
    return undefined;
  }

  // A code of the wrong length is not sent, so that it costs no try.
  const signIn = async () =>
    sentTo && codeField.isValidSync(code) ? account.signIn(sentTo, tidyCode(code)) : 'badCode';

  return {
    ...{ ...attempt, sentTo, email, setEmail, code, setCode },
    send: () => run('send', askCode),
    resend: () => run('resend', askCode),
    signIn: () => run('signIn', signIn),
    changeAddress() {
      forget();
      useAccount.setState({ codeSentTo: undefined });
    },
  };
}

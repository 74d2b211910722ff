import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Refusal } from '../../Refusal';
import { Failure } from './Failure';
import { api, token } from './api';

async function tryToken(typed: string) {
  // A header cannot carry anything else, so no token has it.
  if (!/^[!-~]+$/.test(typed)) throw new Refusal('That is not the operator’s token.');
  token.set(typed);
  await api.status().catch(error => {
    token.clear();
    throw error;
  });
}

export function SignIn({ onSignedIn }: { onSignedIn: () => void }) {
  const [typed, setTyped] = useState('');
  const signIn = useMutation({ mutationFn: tryToken, onSuccess: () => onSignedIn() });
  return (
    <main className="signIn">
      <p className="quiet">Trip Cost</p>
      <h1>Back office</h1>
      <form
        onSubmit={event => {
          event.preventDefault();
          signIn.mutate(typed.trim());
        }}
      >
        <label>
          Operator token
          <input
            type="password"
            autoComplete="current-password"
            aria-describedby="where"
            required
            autoFocus
            value={typed}
            onChange={event => setTyped(event.target.value)}
          />
        </label>
        <p id="where" className="quiet">
          The server’s <code>OPERATOR_TOKEN</code>, or else the file <code>operator-token</code> that it names
          when it starts.
        </p>
        <Failure error={signIn.error} />
        <button className="main" disabled={signIn.isPending}>
          Sign in
        </button>
      </form>
    </main>
  );
}

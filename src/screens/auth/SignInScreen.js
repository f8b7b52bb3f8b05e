import { CODE_LIFETIME_MINUTES } from '@mendward/domain';
import { useState } from 'react';
import { AuthFrame } from '../../components/auth/AuthFrame';
import { CodeForm } from '../../components/auth/CodeForm';
import { EmailForm } from '../../components/auth/EmailForm';

export const SignInScreen = ({ Footer }) => {
  const [email, setEmail] = useState(null);
  const footer = Footer && <Footer email={email} />;

  if (!email) {
    return (
      <AuthFrame title="Sign in" message="We e-mail you a code, so there is no password to remember." footer={footer}>
        <EmailForm onCodeSent={setEmail} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title="Check your e-mail"
      message={`We sent a code to ${email}. It lasts ${CODE_LIFETIME_MINUTES} minutes.`}
      footer={footer}
    >
      <CodeForm email={email} onChangeEmail={() => setEmail(null)} />
    </AuthFrame>
  );
};

import { CODE_LIFETIME_MINUTES } from '@mendward/domain';
import { useState } from 'react';
import { AuthFrame } from '../../components/auth/AuthFrame';
import { CodeForm } from '../../components/auth/CodeForm';
import { EmailForm } from '../../components/auth/EmailForm';

export const SignInScreen = ({ Footer }) => {
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  const footer = Footer && <Footer email={isCodeSent ? email : null} />;

  if (!isCodeSent) {
    return (
      <AuthFrame title="Sign in" message="We e-mail you a code, so there is no password to remember." footer={footer}>
        <EmailForm initialEmail={email} onCodeSent={(address) => setStep({ email: address, isCodeSent: true })} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title="Check your e-mail"
      message={`We sent a code to ${email}. It lasts ${CODE_LIFETIME_MINUTES} minutes.`}
      footer={footer}
    >
      <CodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
    </AuthFrame>
  );
};

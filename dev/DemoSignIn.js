import { ROLE_LABELS } from '@mendward/domain';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useState } from 'react';
import { Button, ErrorText, Notice, RowCard, Section } from '../src/components/common';
import { useAction } from '../src/hooks/useAction';
import { useServices } from '../src/hooks/useServices';
import { joinDetails } from '../src/utils/format';
import { DEMO_PEOPLE } from './demo/people.mjs';
import { fetchLatestCode } from './standIns/inbox.mjs';

const LatestCode = ({ email, inboxUrl }) => {
  const { account } = useServices();
  const [code, setCode] = useState('…');

  useEffect(() => {
    const refreshCode = () => fetchLatestCode(inboxUrl, email).then(setCode, () => setCode('unavailable'));
    const timer = setInterval(refreshCode, 1000);
    refreshCode();
    return () => clearInterval(timer);
  }, [inboxUrl, email]);

  return (
    <Notice icon={Mail} title={`Local inbox: ${code}`} message="No real e-mail is sent in development.">
      <Button variant="secondary" label="Use this code" onPress={() => account.verifyCode(email, code)} />
    </Notice>
  );
};

const DemoPeople = () => {
  const { api } = useServices();
  // The Auth emulator accepts plain JSON as a custom token.
  const signIn = useAction((person) => api.signInWithToken(JSON.stringify({ uid: person.id })));

  return (
    <Section title="Or try the demo company">
      <ErrorText>{signIn.errorMessage}</ErrorText>
      {DEMO_PEOPLE.map((person) => (
        <RowCard
          key={person.id}
          title={person.displayName}
          detail={joinDetails(ROLE_LABELS[person.role], person.hospitalName, person.regionNames?.join(', '))}
          onPress={() => signIn.run(person)}
        />
      ))}
    </Section>
  );
};

/** Shown under the sign-in card: the demo people, or the code that was just mailed to `email`. */
export const DemoSignIn = ({ email, inboxUrl }) =>
  email ? <LatestCode email={email} inboxUrl={inboxUrl} /> : <DemoPeople />;

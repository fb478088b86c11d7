import { useEffect, useState } from 'react';

import { devApi } from '../devApi';
import { PanelButton, PanelSection } from './PanelParts';

export function LoginSection({ services, controls, onClose }) {
  const [logins, setLogins] = useState([]);
  const [status, setStatus] = useState('');
  const email = controls.getLastSignInEmail();

  useEffect(() => {
    const showError = (error) => setStatus(error.message);
    devApi.get('/dev/logins').then(({ data }) => setLogins(data.logins), showError);
    if (!email) return;
    devApi
      .get('/dev/sign-in-code', { params: { email } })
      .then(({ data }) => setStatus(`Last sign-in code for ${email}: ${data.code}`), showError);
  }, [email]);

  return (
    <PanelSection title="Test logins" status={status}>
      {logins.map((login) => (
        <PanelButton
          key={login.email}
          label={`${login.email}: ${login.description}`}
          onPress={() => controls.signIn(login.email).then(onClose)}
        />
      ))}
      <PanelButton label="Sign out" onPress={() => services.auth.signOut().then(onClose)} />
    </PanelSection>
  );
}

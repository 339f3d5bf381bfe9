import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { NewPasswordStep } from './new-password-step';
import { RequestCodeStep } from './request-code-step';

export function ResetPasswordScreen(): ReactElement {
    const params = useLocalSearchParams<{ email?: string }>();
    const [email, setEmail] = useState(params.email ?? '');
    const [isCodeSent, setIsCodeSent] = useState(false);

    function showNewPasswordStep(recipient: string): void {
        setEmail(recipient);
        setIsCodeSent(true);
    }

    return isCodeSent ? (
        <NewPasswordStep email={email} onBack={() => setIsCodeSent(false)} />
    ) : (
        <RequestCodeStep initialEmail={email} onCodeSent={showNewPasswordStep} />
    );
}

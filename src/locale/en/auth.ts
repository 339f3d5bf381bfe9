export const auth = {
    tagline: 'Every gallop timed.\nEvery horse understood.',
    fields: {
        displayName: 'Your name',
        email: 'E-mail',
        password: 'Password',
        newPassword: 'New password',
        passwordHint: 'At least {{count}} characters.',
        resetCode: 'Code from the e-mail',
    },
    errors: {
        nameRequired: 'Enter your name.',
        tooLong: 'Use {{count}} characters or fewer.',
        emailInvalid: 'Enter a full e-mail address.',
        passwordRequired: 'Enter your password.',
        passwordTooShort: 'Use at least {{count}} characters.',
        codeInvalid: 'Enter all {{count}} letters and numbers of the code.',
    },
    signIn: {
        submit: 'Sign in',
        forgotPassword: 'Forgot your password?',
        signUp: 'Create an account',
        expiredTitle: 'Please sign in again',
        expiredMessage:
            'Anything you have recorded is safe on this phone and will sync once you do.',
    },
    signUp: {
        title: 'Create your account',
        subtitle: 'Trainers start a stable. Riders and owners join with a code.',
        purpose: 'What brings you here',
        purposes: { trainer: 'I train horses', invited: 'I was invited' },
        submit: 'Create account',
    },
    reset: {
        title: 'Reset your password',
        subtitle: 'We will e-mail you a code.',
        send: 'Send code',
        confirmTitle: 'Check your e-mail',
        confirmSubtitle: 'If {{email}} has an account, a code is on its way.',
        confirm: 'Set password and sign in',
        resend: 'Send another code',
        resent: 'Another code is on its way.',
    },
    signOut: {
        action: 'Sign out',
        pendingTitle_one: 'Sign out with {{count}} change unsynced?',
        pendingTitle_other: 'Sign out with {{count}} changes unsynced?',
        pendingMessage:
            'Unsynced work stays on this phone only. Nobody else will see it until you sign in here again.',
        recording: 'Finish the session you are recording before you sign out.',
    },
} as const;

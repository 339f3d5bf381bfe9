import type { Credentials } from '@dev/demo-accounts';

import type { Phone } from './phone';

export async function fillField(phone: Phone, name: string, text: string): Promise<void> {
    await phone.page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Fills in and submits the Sign-in screen. */
export async function submitSignIn(
    phone: Phone,
    { email, password }: Pick<Credentials, 'email' | 'password'>,
): Promise<void> {
    await fillField(phone, 'E-mail', email);
    await fillField(phone, 'Password', password);
    await phone.pressButton('Sign in');
}

/** Opens Sign-up from the Sign-in screen, fills it in and submits it. */
export async function submitSignUp(
    phone: Phone,
    { displayName, email, password }: Credentials,
    purpose: 'I train horses' | 'I was invited',
): Promise<void> {
    await phone.pressButton('Create an account');
    await phone.page.getByRole('radio', { name: purpose }).click();
    await fillField(phone, 'Your name', displayName);
    await fillField(phone, 'E-mail', email);
    await fillField(phone, 'Password', password);
    await phone.pressButton('Create account');
}

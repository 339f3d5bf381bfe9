import { inviteSchema } from './invite-schema';

function parseEmails(emails) {
    return inviteSchema.safeParse({ role: 'owner', emails, horseIds: [] });
}

test.each([
    ['commas', 'a@example.com, b@example.com,'],
    ['semicolons', 'a@example.com;b@example.com'],
    ['spaces', ' a@example.com  b@example.com '],
    ['Windows line endings', 'a@example.com\r\nb@example.com\r\n'],
    ['display names', 'Owner A <a@example.com>; Owner B <b@example.com>'],
    ['a repeat in another case', 'a@example.com, b@example.com, A@Example.com'],
])('reads a list with %s', (_, text) => {
    expect(parseEmails(text).data.emails).toEqual(['a@example.com', 'b@example.com']);
});

test('names the entry that is not an address', () => {
    const { error } = parseEmails('a@example.com, b.example.com');

    expect(error.issues[0].message).toContain('b.example.com');
});

test('refuses an empty list', () => {
    expect(parseEmails(' , ').success).toBe(false);
});

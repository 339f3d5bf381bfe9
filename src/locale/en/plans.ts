export const plans = {
    title: 'Plans',
    names: { free: 'Free', hobby: 'Hobby', small: 'Small', medium: 'Medium', large: 'Large' },
    current: 'Your plan',
    usage_one: '1 horse · limit {{horseLimit}}',
    usage_other: '{{count}} horses · limit {{horseLimit}}',
    atLimit: 'To add a horse, choose a larger plan or archive one.',
    included: 'Every plan has every feature. Archived horses do not count.',
    limit_one: '1 horse',
    limit_other: 'Up to {{count}} horses',
    monthlyPrice: '{{price}} a month',
    choose: 'Change to {{plan}}',
    restore: 'Restore purchases',
    status: { past_due: 'Payment due', cancelled: 'Cancelled' },
    statusMessages: {
        past_due:
            'Your last payment failed. You keep your plan for now: update your payment details in your phone’s store.',
        cancelled:
            'Your subscription has ended, so the free limit applies. Nothing has been deleted.',
    },
    unavailable:
        'Plans cannot be bought in the app. To change yours, contact whoever runs your Firstlot server.',
    refused: 'The store declined the payment. Your plan has not changed.',
    unconfirmed:
        'The store has your purchase, but it could not be confirmed. Use Restore purchases when you have signal.',
    nothingToRestore: 'No subscription was found for this store account.',
    changed: 'Your plan is up to date',
    downgrade: {
        title: 'Change to {{plan}}?',
        message_one: '1 horse becomes read-only. You choose which, and nothing is deleted.',
        message_other:
            '{{count}} horses become read-only. You choose which, and nothing is deleted.',
        confirm: 'Continue',
    },
    activeHorses: {
        notice_one: '1 horse is over your limit and read-only.',
        notice_other: '{{count}} horses are over your limit and read-only.',
        open: 'Choose active horses',
        title: 'Active horses',
        subtitle: '{{chosenCount}} of {{count}} chosen. The rest keep their history, read-only.',
        incomplete: 'Choose {{count}} in all',
    },
} as const;

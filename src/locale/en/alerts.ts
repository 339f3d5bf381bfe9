export const alerts = {
    acwr: {
        title: '{{name}}’s load is too high',
        body: 'This week is {{ratio}} times the last four. Consider easier work.',
    },
    symmetry: {
        title: '{{name}} moved unevenly',
        body: 'Left and right differed by {{percent}}%. This is not a diagnosis: consult your vet.',
    },
    reminder: {
        title: 'Morning readings',
        body: 'Take each horse’s HRV before work and feed.',
    },
} as const;

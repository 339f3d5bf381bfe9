export const recording = {
    notification: {
        title: 'Firstlot is using GPS',
        body: 'Your work is timed with the screen locked.',
    },
    stationary: {
        title: 'Still working?',
        message: 'The horse has not moved for 15 minutes. Stop the session if the work is over.',
    },
} as const;

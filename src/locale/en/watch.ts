export const watch = {
    girthLost: 'Girth lost',
    fetlockLost: 'Fetlock {{limb}} lost',
    sensorsLost: '{{count}} sensors lost',
    noGps: 'No GPS',
    refusal: {
        notPrepared: 'Choose a horse on your phone first.',
        sessionActive: 'A session is already running.',
        bluetoothDenied: 'Allow Bluetooth for Firstlot on your phone.',
        bluetoothOff: 'Switch on Bluetooth on your phone.',
        noGirthSensor: 'Pair a girth sensor on your phone.',
        girthNotConnected: 'The girth sensor is not connected.',
        horseChanged: 'Your phone now has {{horseName}} ready. Check, then start again.',
        sessionEnded: 'That session has already stopped.',
        tooShort: 'A session under a minute is not saved. Ride on, or discard it on your phone.',
        stale: 'That took too long to reach your phone. Try again.',
    },
} as const;

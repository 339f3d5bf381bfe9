/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
    type: 'watch',
    name: 'FirstlotWatch',
    displayName: 'Firstlot',
    bundleIdentifier: '.watch',
    icon: '../../assets/icon.png',
    colors: { $accent: '#6fd3ff', heartRate: '#fb7185', warning: '#fbbf24', danger: '#f87171' },
    deploymentTarget: '10.0',
    frameworks: ['SwiftUI', 'WatchConnectivity', 'HealthKit'],
    entitlements: { 'com.apple.developer.healthkit': true },
};

import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner, Notice } from './notice';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announce.mockClear());

test.each([
    ['danger', [['Could not save']]],
    ['info', []],
])('a notice with the tone %s makes the announcements %j', (tone, expectedCalls) => {
    render(<Notice tone={tone} message="Could not save" />);

    expect(announce.mock.calls).toEqual(expectedCalls);
});

test('a banner is announced once while its time counts up', () => {
    const { rerender } = render(<Banner message="Girth lost 00:03 ago" />);

    rerender(<Banner message="Girth lost 00:04 ago" />);

    expect(announce.mock.calls).toEqual([['Girth lost 00:03 ago']]);
});

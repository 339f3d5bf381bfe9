import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Row, RowGroup, SelectRow, SelectSheet } from '@/components';
import { useToday } from '@/hooks/use-today';
import { describeHorse } from '@/locale';
import { getMemberName } from '@/screens/shared/member-name';

import type { SessionChoices } from './use-session-choices';

function HorseRow({ horses, horse, selectHorse }: SessionChoices): ReactElement {
    const { t } = useTranslation(['recording', 'common']);
    const today = useToday();
    const [isOpen, setIsOpen] = useState(horse === null);
    const label = t('preSession.horse');
    const value = horse?.name ?? t('common:forms.choose');
    const options = horses.map((option) => ({
        value: option.id,
        label: option.name,
        description: option.isReadOnly
            ? t('preSession.readOnlyHorse')
            : describeHorse(option, today),
        left: <Avatar name={option.name} colour={option.colour} size={40} />,
        isDisabled: option.isReadOnly,
    }));

    return (
        <>
            <Row
                emphasis="value"
                title={label}
                value={value}
                aria-label={`${label}: ${value}`}
                onPress={() => setIsOpen(true)}
            />
            <SelectSheet
                title={t('preSession.chooseHorse')}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                options={options}
                value={horse?.id}
                onChange={selectHorse}
            />
        </>
    );
}

export function ChoiceRows({ choices }: { choices: SessionChoices }): ReactElement {
    const { t } = useTranslation(['recording', 'common']);
    const { otherRiders, rider, tracks, track } = choices;
    const riderOptions = otherRiders.map((member) => ({
        value: member.id,
        label: getMemberName(member),
    }));
    const trackOptions = tracks.map(({ id, name, surface }) => ({
        value: id,
        label: name,
        description: t(`common:surface.${surface}`),
    }));

    return (
        <RowGroup>
            <HorseRow {...choices} />
            {otherRiders.length === 0 ? (
                <Row emphasis="value" title={t('preSession.rider')} value={t('preSession.you')} />
            ) : (
                <SelectRow<string | null>
                    label={t('preSession.rider')}
                    options={[{ value: null, label: t('preSession.you') }, ...riderOptions]}
                    value={rider?.id ?? null}
                    onChange={choices.selectRider}
                />
            )}
            <SelectRow<string | null>
                label={t('preSession.track')}
                options={[...trackOptions, { value: null, label: t('preSession.noTrack') }]}
                value={track?.id ?? null}
                onChange={choices.selectTrack}
            />
        </RowGroup>
    );
}

import compact from 'lodash/compact';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Session } from '@/api/types';
import { Card, HStack, Icon, SelectSheet, Text } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useTracks } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { describeWork, formatDay, formatSessionStart, joinFacts } from '@/locale';
import type { ColorName } from '@/theme/tokens';

const styles = StyleSheet.create((theme) => ({
    card: { flex: 1, paddingHorizontal: theme.space(4) },
    date: { flex: 1 },
}));

interface SessionPickerProps {
    label: string;
    color: ColorName;
    session: Session;
    /** Oldest first. */
    sessions: Session[];
    onChange: (sessionId: string) => void;
}

export function SessionPicker(props: SessionPickerProps): ReactElement {
    const { label, color, session, sessions, onChange } = props;
    const { t } = useTranslation();
    const format = useFormat();
    const today = useToday();
    const tracks = useTracks();
    const [isOpen, setIsOpen] = useState(false);
    // Formatting a long history is slow, so the options are built on the first press.
    const [hasOpened, setHasOpened] = useState(false);

    const listConditions = ({ trackId, trackCondition }: Session): string[] =>
        compact([
            tracks.find(({ id }) => id === trackId)?.name,
            trackCondition && t(`going.${trackCondition}`),
        ]);
    const describeSession = (item: Session): string =>
        joinFacts(formatSessionStart(item, today), describeWork(item, format));
    const options = (hasOpened ? [...sessions].reverse() : []).map((item) => ({
        value: item.id,
        label: describeSession(item),
        description: joinFacts(...listConditions(item)),
    }));

    function openSheet(): void {
        setHasOpened(true);
        setIsOpen(true);
    }

    return (
        <>
            <Card
                gap={0.5}
                style={styles.card}
                aria-label={`${label}: ${describeSession(session)}`}
                onPress={openSheet}
            >
                <HStack gap={1}>
                    <Text variant="bodyStrong" color={color} style={styles.date}>
                        {formatDay(session.localDate, today)}
                    </Text>
                    <Icon icon={ChevronDown} size={18} />
                </HStack>
                <Text variant="label">{describeWork(session, format)}</Text>
                <Text variant="caption" color="textMuted">
                    {listConditions(session).join('\n')}
                </Text>
            </Card>
            <SelectSheet
                title={label}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                options={options}
                value={session.id}
                onChange={onChange}
            />
        </>
    );
}

import xor from 'lodash/xor';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Icon, RowGroup, SwitchRow } from '@/components';
import { buildSnapshot, hasSectionData } from '@/metrics/report/build-snapshot';
import { SECTION_KINDS, type SectionKind } from '@/metrics/report/types';

import type { ReportFormValues } from './report-form';
import type { SnapshotSource } from './use-snapshot-source';

interface SectionSwitchesProps {
    control: Control<ReportFormValues>;
    source: SnapshotSource;
    onChange: () => void;
}

export function SectionSwitches({
    control,
    source: { input, detailsQuery },
    onChange,
}: SectionSwitchesProps): ReactElement {
    const { t } = useTranslation('reports');
    const { field, fieldState } = useController({ control, name: 'sections' });
    const contents = input ? buildSnapshot({ ...input, sections: SECTION_KINDS }).contents : [];

    function getDataWarning(kind: SectionKind): string | null {
        const content = contents.find((item) => item.kind === kind);
        if (!content || (kind === 'sectionals' && detailsQuery.status !== 'success')) return null;
        if (!hasSectionData(content)) return t('builder.noData');
        const isInsufficient = 'verdict' in content && content.verdict === 'insufficient';
        return isInsufficient ? t('builder.tooLittleData') : null;
    }

    function toggleSection(kind: SectionKind): void {
        field.onChange(xor(field.value, [kind]));
        onChange();
    }

    return (
        <RowGroup label={t('builder.sections')} error={fieldState.error?.message}>
            {SECTION_KINDS.map((kind) => {
                const warning = getDataWarning(kind);
                const isOn = field.value.includes(kind);
                return (
                    <SwitchRow
                        key={kind}
                        title={t(`sections.${kind}.name`)}
                        subtitle={warning ?? t(`sections.${kind}.description`)}
                        left={
                            warning !== null && (
                                <Icon
                                    icon={CircleAlert}
                                    size={20}
                                    color={isOn ? 'warning' : 'textMuted'}
                                />
                            )
                        }
                        value={isOn}
                        onChange={() => toggleSection(kind)}
                    />
                );
            })}
        </RowGroup>
    );
}

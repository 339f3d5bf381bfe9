import type { Report } from '@/api/types';
import { createUnitFormat, getSexContext, i18n, type UnitFormat } from '@/locale';

/** What an owner reads. A preview has it before the report exists. */
export type ReportDocument = Pick<Report, 'from' | 'to' | 'comment' | 'snapshot'>;

export interface ReportWording {
    /** `She`, `He`, or the name of a horse whose sex is unknown. */
    subject: string;
    /** The snapshot's units, so that every reader sees the same figures. */
    format: UnitFormat;
}

export function createReportWording({ horse, units }: ReportDocument['snapshot']): ReportWording {
    const sexContext = getSexContext(horse.sex);
    return {
        subject: sexContext ? i18n.t(`reports:subject.${sexContext}`) : horse.name,
        format: createUnitFormat(units),
    };
}

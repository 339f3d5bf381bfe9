import type { UnitFormat } from '@/locale';

export interface SectionChartProps<Section> {
    content: Section;
    /** The section's sentence, which is also the chart's text alternative. */
    label: string;
    format: UnitFormat;
}

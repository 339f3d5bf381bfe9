import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { showToast } from '@/components';
import { createFileName } from '@/export/file-name';
import { useServices } from '@/runtime/runtime-provider';
import type { CapturedImage } from '@/services/view-capture/types';

import type { ReportDocument } from '../content/report-document';
import { ReportImage } from './report-image';

const PIXELS_PER_POINT = 3;
/** Messaging apps scale down an image whose longer side exceeds this. */
const MAX_SIDE_PX = 4096;
/** Charts draw in the render that follows their layout. */
const DRAW_DELAY_MS = 300;

const styles = StyleSheet.create({ image: { position: 'absolute', top: 0, left: 0 } });

interface ImageExportProps {
    report: ReportDocument;
    onCapture?: (image: CapturedImage) => void;
    /** The share sheet has closed, or the export has failed. */
    onEnd: () => void;
}

/** Draws, captures and shares the image once mounted. Render it behind an opaque screen. */
export function ImageExport({ report, onCapture, onEnd }: ImageExportProps): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'report' });
    const { clock, sharing, viewCapture } = useServices();
    const viewRef = useRef<View>(null);
    const [layout, setLayout] = useState<LayoutRectangle | null>(null);

    async function shareImage(view: View, { width, height }: LayoutRectangle): Promise<void> {
        const scale = Math.min(PIXELS_PER_POINT, MAX_SIDE_PX / height);
        const size = { widthPx: Math.round(width * scale), heightPx: Math.round(height * scale) };
        const image = await viewCapture.capture(view, size);
        onCapture?.(image);
        const stem = t('fileName', { horseName: report.snapshot.horse.name, date: report.to });
        await sharing.shareImage(image, createFileName(stem, 'png'));
    }

    const startExport = useEffectEvent(() => {
        if (viewRef.current === null || layout === null) return;
        shareImage(viewRef.current, layout)
            .catch(() => showToast(t('shareFailed')))
            .finally(onEnd);
    });

    const isLaidOut = layout !== null;
    useEffect(() => {
        if (isLaidOut) return clock.setTimeout(() => startExport(), DRAW_DELAY_MS);
    }, [clock, isLaidOut]);

    return (
        <View
            ref={viewRef}
            aria-hidden
            collapsable={false}
            style={styles.image}
            onLayout={(event) => setLayout(event.nativeEvent.layout)}
        >
            <ReportImage report={report} />
        </View>
    );
}

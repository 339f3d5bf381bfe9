import type { Horse, Session, Stable, Track } from '@/api/types';
import type { SnapshotInput } from '@/metrics/report/build-snapshot';

interface StoredRecords {
    stable: Stable | null;
    horse: Horse | null;
    tracks: Track[];
    sessions: Session[];
}

type RecordInput = Pick<SnapshotInput, 'stableName' | 'horse' | 'sessions'>;

export function createRecordInput({
    stable,
    horse,
    tracks,
    sessions,
}: StoredRecords): RecordInput | null {
    if (stable === null || horse === null) return null;
    const surfaceByTrackId = new Map<string | null, Track['surface']>(
        tracks.map(({ id, surface }) => [id, surface]),
    );
    return {
        stableName: stable.name,
        horse,
        sessions: sessions.map((session) => ({
            ...session,
            surface: surfaceByTrackId.get(session.trackId) ?? null,
        })),
    };
}

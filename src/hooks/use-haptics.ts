import { useServices } from '@/runtime/runtime-provider';
import type { HapticsService } from '@/services/haptics/types';

export function useHaptics(): HapticsService {
    return useServices().haptics;
}

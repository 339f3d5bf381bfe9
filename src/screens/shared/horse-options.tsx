import type { Horse } from '@/api/types';
import { Avatar, type SelectOption } from '@/components';

export function canAddToHorse(horse: Horse): boolean {
    return !horse.archived && !horse.isReadOnly;
}

export function createHorseOption({ id, name, colour }: Horse): SelectOption<string> {
    return { value: id, label: name, left: <Avatar name={name} colour={colour} size={32} /> };
}

import { shallow } from 'zustand/vanilla/shallow';

export interface SelectorCache {
    /**
     * Returns the value cached under `key`. After `invalidate` it calls `compute` again, and keeps the
     * previous reference if the result is shallowly equal, so that React does not render again.
     */
    select<Value>(key: string, compute: () => Value): Value;
    invalidate(): void;
}

export function createSelectorCache(): SelectorCache {
    const results = new Map<string, { revision: number; value: unknown }>();
    let revision = 0;

    return {
        select<Value>(key: string, compute: () => Value): Value {
            const previous = results.get(key);
            if (previous?.revision === revision) {
                return previous.value as Value;
            }
            const computed = compute();
            const value = previous && shallow(previous.value, computed) ? previous.value : computed;
            results.set(key, { revision, value });
            return value as Value;
        },
        invalidate() {
            revision += 1;
        },
    };
}

/** One row of the validation table. */
export interface Check {
    name: string;
    measured: string;
    target: string;
    isPassed: boolean;
}

/** A figure that is reported without a criterion. */
export function createObservation(name: string, measured: string): Check {
    return { name, measured, target: '', isPassed: true };
}

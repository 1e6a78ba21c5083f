/** Caches the result for each argument until that argument is garbage collected. */
export function memoizeByReference<Argument extends object, Result>(
    calculate: (argument: Argument) => Result,
): (argument: Argument) => Result {
    const results = new WeakMap<Argument, Result>();
    return (argument) => {
        if (!results.has(argument)) {
            results.set(argument, calculate(argument));
        }
        return results.get(argument) as Result;
    };
}

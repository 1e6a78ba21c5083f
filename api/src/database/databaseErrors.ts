/** `code` is a SQLSTATE or a Node.js system error code. */
type CodedError = Error & { code?: string };

/** SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), and network errors. */
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57P|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN))/;
/** The pg driver's own connection errors have no code. */
const UNAVAILABLE_MESSAGE_PATTERN = /Connection terminated|trying to connect|not queryable/;

export function isDatabaseUnavailable({ code = '', message }: CodedError): boolean {
    return UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(message);
}

/** SQLSTATE class 22, data exception. */
export function isUnstorableValue({ code = '' }: CodedError): boolean {
    return /^22\w{3}$/.test(code);
}

export function isUniqueViolation(error: unknown): boolean {
    return (error as CodedError).code === '23505';
}

import { SECRET_NAMES } from "../../constants/secrets";
import { createTaskQueue } from "../../utils/async";
import { createRandomCode, normalizeCode, splitIntoGroups } from "../../utils/base32";

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 30000;
const NO_FAILURES = { failureCount: 0, lockoutEndMs: 0 };
const RECOVERY_CODE_LENGTH = 12;

/** The salted hashes of the passcode and the recovery code, and their shared failure count. */
export function createPasscodes({ secrets, crypto, clock }) {
  const enqueueVerification = createTaskQueue();
  const hashCode = (salt, code) => crypto.computeSha256(`${salt}:${code}`);
  const writeFailures = (failures) => secrets.writeSecret(SECRET_NAMES.passcodeFailures, failures);
  const writeHashes = (hashes) => secrets.writeSecret(SECRET_NAMES.passcodeHashes, hashes);

  async function readHashes() {
    const hashes = await secrets.readSecret(SECRET_NAMES.passcodeHashes);
    // Version 1.0 used `salt` for both hashes.
    return hashes && { recoverySalt: hashes.salt, ...hashes };
  }

  async function readFailures() {
    const failures = (await secrets.readSecret(SECRET_NAMES.passcodeFailures)) ?? NO_FAILURES;
    const latestEndMs = clock.getNow().getTime() + LOCKOUT_DURATION_MS;
    if (failures.lockoutEndMs <= latestEndMs) return failures;
    // The clock was set back, which must not lengthen the lockout.
    const clampedFailures = { ...failures, lockoutEndMs: latestEndMs };
    await writeFailures(clampedFailures);
    return clampedFailures;
  }

  /** `{ passcodeLength, lockoutEndMs }`; `passcodeLength` is null when no hash is stored. */
  async function readStatus() {
    const hashes = await readHashes();
    const { lockoutEndMs } = await readFailures();
    return { passcodeLength: hashes?.passcodeLength ?? null, lockoutEndMs };
  }

  /** Also issues a recovery code. The previous one stays valid until `commitRecoveryCode`. */
  async function savePasscode(passcode) {
    const hashes = await readHashes();
    const salt = crypto.createUuid();
    await writeFailures(NO_FAILURES);
    await writeHashes({
      ...hashes,
      salt,
      passcodeLength: passcode.length,
      passcodeHash: await hashCode(salt, passcode),
      pendingRecoveryCode:
        hashes?.pendingRecoveryCode ?? (await createRandomCode(crypto, RECOVERY_CODE_LENGTH))
    });
  }

  /** Resolves to the code in groups of four, or to null when none awaits acknowledgement. */
  async function readPendingRecoveryCode() {
    const code = (await readHashes())?.pendingRecoveryCode;
    return code ? splitIntoGroups(code).join("-") : null;
  }

  /** Makes the pending code the only valid one, and stores its hash in its place. */
  async function commitRecoveryCode() {
    const { pendingRecoveryCode, ...hashes } = await readHashes();
    if (!pendingRecoveryCode) return;
    const recoverySalt = crypto.createUuid();
    const recoveryHash = await hashCode(recoverySalt, pendingRecoveryCode);
    await writeHashes({ ...hashes, recoverySalt, recoveryHash });
  }

  async function matchesPasscode(hashes, passcode) {
    return hashes.passcodeHash === (await hashCode(hashes.salt, passcode));
  }

  async function matchesRecoveryCode(hashes, code) {
    if (code === hashes.pendingRecoveryCode) return true;
    return hashes.recoveryHash === (await hashCode(hashes.recoverySalt, code));
  }

  function verifyCode(matchesCode, code) {
    return enqueueVerification(async () => {
      const { failureCount, lockoutEndMs } = await readFailures();
      const nowMs = clock.getNow().getTime();
      if (nowMs < lockoutEndMs) return false;

      // The attempt is counted first, so ending the app during the check gains nothing.
      await writeFailures(
        failureCount + 1 < MAX_FAILURE_COUNT
          ? { failureCount: failureCount + 1, lockoutEndMs: 0 }
          : { failureCount: 0, lockoutEndMs: nowMs + LOCKOUT_DURATION_MS }
      );
      const isCorrect = await matchesCode(await readHashes(), code);
      if (isCorrect) await writeFailures(NO_FAILURES);
      return isCorrect;
    });
  }

  return {
    readStatus,
    savePasscode,
    readPendingRecoveryCode,
    commitRecoveryCode,
    verifyPasscode: (passcode) => verifyCode(matchesPasscode, passcode),
    verifyRecoveryCode: (code) => verifyCode(matchesRecoveryCode, normalizeCode(code)),
    deletePasscode: () => secrets.deleteSecret(SECRET_NAMES.passcodeHashes)
  };
}

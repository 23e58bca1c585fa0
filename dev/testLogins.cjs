// Every passcode and login that the tests, screenshots and benchmarks use.
const PASSCODE = "2580";
const OTHER_PASSCODE = "1379";
const SYNC_LOGIN = { userName: "robin", password: "pässword 1" };

module.exports = { PASSCODE, OTHER_PASSCODE, SYNC_LOGIN };

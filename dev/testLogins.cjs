// Every passcode, login and key that the tests, screenshots and benchmarks use.
const PASSCODE = "2580";
const OTHER_PASSCODE = "1379";
const SYNC_LOGIN = { userName: "robin", password: "pässword 1" };
const DIARY_KEY = "TESTTESTTESTTESTTESTTESTTESTH8W0";

module.exports = { PASSCODE, OTHER_PASSCODE, SYNC_LOGIN, DIARY_KEY };

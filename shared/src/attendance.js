// The attendance figures, as the server and the phone's own list both state them.

/** Checked in, yet to arrive and the whole percentage present, which is null with no valid ticket. */
export function attendanceOf(valid, checkedIn) {
  return {
    valid,
    checkedIn,
    yetToArrive: valid - checkedIn,
    percent: valid ? Math.round((checkedIn * 100) / valid) : null,
  }
}

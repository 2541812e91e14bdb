// Steps in the event form.

/** Types a date and a time into the field with this label. */
export async function setTime(app, label, date, time) {
  await app.labelled(`${label} date`).fill(date)
  await app.labelled(`${label} time`).fill(time)
}

/** What that field holds, as `2027-06-12 09:00`. */
export async function timeOf(app, label) {
  return `${await app.labelled(`${label} date`).inputValue()} ${await app.labelled(`${label} time`).inputValue()}`
}

/** From the Dashboard, makes a `change` in the form, saves it and gives these answers. */
export async function editEvent(app, change, ...answers) {
  await app.tap('Edit')
  await change()
  await app.tap('Save event')
  for (const answer of answers) await app.answer(answer)
}

/** Saves the form, and waits for the Dashboard. */
export async function save(app) {
  await app.tap('Save event')
  await app.sees('Manage')
}

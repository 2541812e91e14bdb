// In a browser, a wall time is entered in the browser's own date and time inputs.
import { useState } from 'react'
import { COLOR, FONT, RADIUS, SIZE, SPACE, TYPE } from '../constants/tokens.js'
import Row from './Row.jsx'

export default function DateTimeInput({ label, value, onChange, invalid }) {
  // The form holds '' while one half is blank, and the other half must not vanish meanwhile.
  const [halves, setHalves] = useState(['', ''])
  const [date, time] = value ? value.split('T') : halves

  function change(next) {
    setHalves(next)
    onChange(next.includes('') ? '' : next.join('T'))
  }
  const look = (type) => ({
    type,
    'aria-label': `${label} ${type}`,
    'aria-invalid': invalid,
    style: { ...styles.box, ...styles[type], ...(invalid && styles.invalid) },
  })

  return (
    <Row wrap>
      <input {...look('date')} value={date} max="9998-12-31" onChange={({ target }) => change([target.value, time])} />
      <input {...look('time')} value={time} onChange={({ target }) => change([date, target.value])} />
    </Row>
  )
}

const styles = {
  box: {
    boxSizing: 'border-box',
    minHeight: SIZE.control,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    border: `1px solid ${COLOR.outline}`,
    borderRadius: RADIUS.lg,
    outlineColor: COLOR.indigo,
    backgroundColor: COLOR.card,
    color: COLOR.ink,
    fontFamily: FONT.text,
    fontSize: TYPE.input.fontSize,
  },
  date: { flex: '3 1 150px' },
  time: { flex: '2 1 110px' },
  invalid: { border: `2px solid ${COLOR.red}` },
}

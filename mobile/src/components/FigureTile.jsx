// A figure that counts up to its value, on a card with a coloured left edge.
import { useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { formatCount } from '@organizer/shared/text.js'
import { SPACE, TONE } from '../constants/tokens.js'
import Card from './Card.jsx'
import Copy from './Copy.jsx'

const COUNT_MS = 400

function useCountUp(target) {
  const [shown, setShown] = useState(0)
  const latest = useRef(0)
  useEffect(() => {
    const from = latest.current
    const startedAt = performance.now()
    let frame
    function step() {
      const progress = Math.abs(target - from) <= 1 ? 1 : Math.min(1, (performance.now() - startedAt) / COUNT_MS)
      latest.current = Math.round(from + (target - from) * (1 - (1 - progress) ** 3))
      setShown(latest.current)
      if (progress < 1) frame = requestAnimationFrame(step)
    }
    step()
    return () => cancelAnimationFrame(frame)
  }, [target])
  return shown
}

/** `value` is a whole number, or null for a dash. Put tiles in a Row that wraps. */
export default function FigureTile({ label, value, format = formatCount, tone }) {
  const shown = useCountUp(value ?? 0)
  const text = (number) => (value === null ? '—' : format(number))
  return (
    <Card
      accessible
      aria-label={`${label}: ${text(value)}`}
      style={[styles.tile, { borderLeftColor: TONE[tone].solid }]}
    >
      <Copy variant="figure" style={styles.figure}>
        {text(shown)}
      </Copy>
      <Copy variant="small" quiet>
        {label}
      </Copy>
    </Card>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    maxWidth: '100%',
    minWidth: 80,
    gap: 0,
    padding: SPACE.snug,
    paddingRight: SPACE.close,
    borderLeftWidth: 3,
  },
  figure: { fontVariant: ['tabular-nums'] },
})

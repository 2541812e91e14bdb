// The dashboard's attendance tiles, and how people came in.
import { sumBy } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'
import { counted } from '@organizer/shared/text.js'
import Bar from '../../components/Bar.jsx'
import Card from '../../components/Card.jsx'
import FigureTile from '../../components/FigureTile.jsx'
import Ring from './Ring.jsx'
import Row from '../../components/Row.jsx'
import Section from '../../components/Section.jsx'
import { COLOR, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'

export default function AttendanceFigures({ attendance }) {
  const { format } = useEvent()
  const { valid, checkedIn, yetToArrive, percent, byMethod } = attendance
  const arrivals = format.arrivals
    .map((way) => ({ ...way, count: sumBy(way.methods, (method) => byMethod[method]) }))
    .filter((way) => way.count > 0 || !way.onlyIfAny)
  return (
    <Section title="Attendance" note={counted(valid, 'valid ticket')}>
      <Row wrap>
        <FigureTile label="Checked in" value={checkedIn} tone="green" />
        <FigureTile label="Yet to arrive" value={yetToArrive} tone="amber" />
        <FigureTile label="Present" value={percent} format={(number) => `${number}%`} tone="indigo" />
      </Row>
      {valid > 0 && (
        <Card title="How people came in">
          <Row gap={SPACE.md}>
            <View style={styles.ways}>
              {arrivals.map(({ label, count }) => (
                <Bar
                  key={label}
                  label={label}
                  part={count}
                  whole={checkedIn}
                  text={count.toLocaleString()}
                  color={COLOR.green}
                />
              ))}
            </View>
            <Ring percent={percent} />
          </Row>
        </Card>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({ ways: { flex: 1, gap: SPACE.sm } })

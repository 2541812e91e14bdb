// The dashboard's attendance tiles, and who came, how and when.
import { sumBy } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'
import { counted, formatCount } from '@organizer/shared/text.js'
import Bar from '../../components/Bar.jsx'
import Card from '../../components/Card.jsx'
import FigureTile from '../../components/FigureTile.jsx'
import Row from '../../components/Row.jsx'
import Section from '../../components/Section.jsx'
import { COLOR, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import ArrivalsCard from './ArrivalsCard.jsx'
import Ring from './Ring.jsx'
import TypeAttendance from './TypeAttendance.jsx'

export default function AttendanceFigures({ attendance }) {
  const { format } = useEvent()
  // Figures that an earlier version of the app kept have no types or arrivals.
  const { valid, checkedIn, yetToArrive, percent, byMethod, byType = [], arrivals = [] } = attendance
  const ways = format.arrivals
    .map((way) => ({ ...way, count: sumBy(way.methods, (method) => byMethod[method]) }))
    .filter((way) => way.count > 0 || !way.onlyIfAny)
  return (
    <Section title="Attendance" note={counted(valid, 'valid ticket')}>
      <Row wrap>
        <FigureTile label={format.words.present} value={checkedIn} tone="green" />
        <FigureTile label={format.words.absent} value={yetToArrive} tone="amber" />
        <FigureTile label="Present" value={percent} format={(number) => `${number}%`} tone="indigo" />
      </Row>
      <TypeAttendance byType={byType} />
      {arrivals.length > 0 && <ArrivalsCard attendance={attendance} />}
      {valid > 0 && (
        <Card title={`How people ${format.words.present.toLowerCase()}`}>
          <Row gap={SPACE.md}>
            <View style={styles.ways}>
              {ways.map(({ label, count }) => (
                <Bar
                  key={label}
                  label={label}
                  part={count}
                  whole={checkedIn}
                  text={formatCount(count)}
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

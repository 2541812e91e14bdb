// The door's answer in colour, icon and words: solid while it is fresh, pale afterwards.
import { StyleSheet, View } from 'react-native'
import { fullName } from '@organizer/shared/text.js'
import { COLOR, RADIUS, SPACE, TONE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import Icon from './Icon.jsx'
import Row from './Row.jsx'

/** `verdict` is `{ title, tone, icon, note, ticket, fresh }`. Children are its buttons. */
export default function VerdictCard({ verdict, typeName, style, children }) {
  const { title, tone, icon, note, ticket, fresh } = verdict
  const color = fresh ? COLOR.onAccent : TONE[tone].text
  return (
    <View role="status" style={[styles.card, { backgroundColor: TONE[tone][fresh ? 'solid' : 'pale'] }, style]}>
      <Row gap={12}>
        <Icon name={icon} size={30} color={color} />
        <Copy variant={title.length > 24 ? 'section' : 'figure'} color={color}>
          {title}
        </Copy>
      </Row>
      {ticket && (
        <View>
          <Copy variant="title" color={color} numberOfLines={2}>
            {fullName(ticket)}
          </Copy>
          <Copy color={color} numberOfLines={2}>
            {[typeName, ticket.company].filter(Boolean).join(' · ')}
          </Copy>
        </View>
      )}
      {note && <Copy color={color}>{note}</Copy>}
      {children && <Row wrap>{children}</Row>}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.xl, padding: SPACE.md, gap: 12, justifyContent: 'center' },
})

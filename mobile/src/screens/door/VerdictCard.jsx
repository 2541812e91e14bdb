// The door's answer in colour, icon and words, to be read at arm's length: solid while it is fresh, pale afterwards.
import { StyleSheet, View } from 'react-native'
import { verdictColors } from '@organizer/shared/palette.js'
import { fullName } from '@organizer/shared/text.js'
import Copy from '../../components/Copy.jsx'
import Icon from '../../components/Icon.jsx'
import IconButton from '../../components/IconButton.jsx'
import Row from '../../components/Row.jsx'
import { COLOR, RADIUS, SPACE, TONE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { typeNameOf } from '../../utils/door/doorWords.js'

const SHORT_TITLE = 24
const SHORT_NAME = 26

/** The type style in which a name is as large as its length allows. */
export const variantFor = (name, largest) => (name.length > SHORT_NAME ? 'title' : largest)

/** The colours of a verdict's card. */
export const colorsOf = ({ tone, fresh }) =>
  fresh ? verdictColors(tone) : { ground: TONE[tone].pale, text: TONE[tone].text }

/** One line of a verdict behind an icon. */
export function VerdictLine({ icon, color, style, ...props }) {
  return (
    <Row style={style}>
      <Icon name={icon} size={18} color={color} />
      <Copy variant="strong" color={color} {...props} />
    </Row>
  )
}

function Holder({ ticket, color }) {
  const name = fullName(ticket)
  const typeName = typeNameOf(useEvent().event, ticket)
  return (
    <>
      <Copy variant={variantFor(name, 'hero')} color={color} numberOfLines={3}>
        {name}
      </Copy>
      <Row wrap>
        {typeName && (
          <Copy variant="section" numberOfLines={2} style={styles.chip}>
            {typeName}
          </Copy>
        )}
        {ticket.company && (
          <Copy color={color} numberOfLines={1} style={styles.company}>
            {ticket.company}
          </Copy>
        )}
      </Row>
      {ticket.note && (
        <VerdictLine icon="info" color={COLOR.ink} style={styles.note}>
          {ticket.note}
        </VerdictLine>
      )}
      {ticket.printedAt && (
        <VerdictLine icon="printer" color={color}>
          Badge already sent to print
        </VerdictLine>
      )}
    </>
  )
}

/** `verdict` is `{ title, tone, icon, advice, ticket, fresh }`. With `onDismiss` it can be closed. */
export default function VerdictCard({ verdict, onDismiss, style, children }) {
  const { title, icon, advice, ticket } = verdict
  const { ground, text: color } = colorsOf(verdict)
  return (
    <View role="status" style={[styles.card, { backgroundColor: ground }, style]}>
      <Row>
        <Icon name={icon} size={28} color={color} />
        <Copy
          variant={title.length > SHORT_TITLE ? 'section' : ticket ? 'title' : 'figure'}
          color={color}
          style={styles.wide}
        >
          {title}
        </Copy>
        {onDismiss && <IconButton icon="x" label="Close" color={color} onPress={onDismiss} style={styles.close} />}
      </Row>
      {ticket && <Holder ticket={ticket} color={color} />}
      {advice && <Copy color={color}>{advice}</Copy>}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.xl, padding: SPACE.md, gap: SPACE.sm, justifyContent: 'center' },
  chip: {
    overflow: 'hidden',
    borderRadius: RADIUS.xl,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    backgroundColor: COLOR.card,
  },
  wide: { flex: 1 },
  company: { flexGrow: 1, flexBasis: '35%' },
  close: { margin: -SPACE.sm },
  note: { borderRadius: RADIUS.md, padding: SPACE.sm, backgroundColor: COLOR.card },
})

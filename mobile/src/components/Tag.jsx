// A small pill that states a status or a role.
import { StyleSheet } from 'react-native'
import { COLOR, RADIUS, SPACE, TONE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import Icon from './Icon.jsx'
import Row from './Row.jsx'

const ON_GRADIENT = { pale: COLOR.lightVeil, text: COLOR.onAccent }

export default function Tag({ label, icon, tone = 'grey', onGradient }) {
  const { pale, text } = onGradient ? ON_GRADIENT : TONE[tone]
  return (
    <Row gap={SPACE.xs} style={[styles.tag, { backgroundColor: pale }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Copy variant="tag" color={text}>
        {label}
      </Copy>
    </Row>
  )
}

const styles = StyleSheet.create({
  tag: {
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.hair,
    maxWidth: '100%',
  },
})

// A ticket's personal link: sharing it, and replacing one that got into the wrong hands.
import { StyleSheet } from 'react-native'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Fact from '../../components/Fact.jsx'
import Row from '../../components/Row.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useLinkSharing } from '../../hooks/links/useLinkSharing.js'

export default function LinkCard({ link, replaceLink }) {
  const { format, ended, may } = useEvent()
  const share = useLinkSharing(link)
  if (!link && !may('manageLinks')) return null
  return (
    <Card title={`Personal ${format.words.link}`}>
      {link ? <Fact icon="link">{link}</Fact> : <Copy quiet>It shows once the server is reached.</Copy>}
      <Row wrap>
        <SoftButton label="Share link" icon="share-2" style={styles.button} {...share} />
        {may('manageLinks') && !ended && (
          <SoftButton
            label="Replace link"
            icon="refresh-cw"
            tone="grey"
            disabled={!link}
            style={styles.button}
            {...replaceLink}
          />
        )}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })

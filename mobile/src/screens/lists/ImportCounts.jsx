// How many tickets a list adds and changes, and what the door should know about them.
import { counted } from '@organizer/shared/text.js'
import Callout from '../../components/Callout.jsx'
import Fact from '../../components/Fact.jsx'
import FigureTile from '../../components/FigureTile.jsx'
import Row from '../../components/Row.jsx'
import { useEvent } from '../../context/EventContext.jsx'

const WITHOUT_BARCODE = 'Find these people by name, or e-mail everyone their personal link.'

function BarcodeNote({ report: { hasBarcodes, withoutBarcode } }) {
  if (withoutBarcode === 0) return null
  const title = hasBarcodes ? `No barcode on ${counted(withoutBarcode, 'ticket')}` : 'This list has no barcodes'
  return <Callout tone="amber" title={title} text={`The shop’s own tickets will not scan. ${WITHOUT_BARCODE}`} />
}

export default function ImportCounts({ report, guests }) {
  const { format } = useEvent()
  const { added, updated, unchanged, cancelled, skipped } = report
  return (
    <>
      <Row wrap>
        <FigureTile label="New" value={added} tone="green" />
        <FigureTile label="Updated" value={updated} tone="indigo" />
        <FigureTile label="Unchanged" value={unchanged} tone="grey" />
      </Row>
      {cancelled > 0 && (
        <Fact icon="slash">{`Of these, ${counted(cancelled, 'is', 'are')} refunded, declined or unpaid, and not valid.`}</Fact>
      )}
      {skipped.length > 0 && (
        <Fact icon="corner-down-right">{`${counted(skipped.length, 'line is', 'lines are')} skipped, as listed below.`}</Fact>
      )}
      {!guests && !format.joinsByLink && <BarcodeNote report={report} />}
    </>
  )
}

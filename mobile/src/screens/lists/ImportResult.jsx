// What an import did, and the ways on from it.
import { useNavigation } from '@react-navigation/native'
import { counted } from '@organizer/shared/text.js'
import BlankSlate from '../../components/BlankSlate.jsx'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Fact from '../../components/Fact.jsx'
import MainButton from '../../components/MainButton.jsx'
import MenuRow from '../../components/MenuRow.jsx'
import Page from '../../components/Page.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import ImportCounts from './ImportCounts.jsx'
import LineNotes from './LineNotes.jsx'

export default function ImportResult({ report, guests, words, again }) {
  const navigation = useNavigation()
  const { event, format } = useEvent()
  const params = { eventId: event.id }
  const { missing, cancelledMissing } = report
  const footer = (
    <MainButton
      label="Go to Dashboard"
      icon="bar-chart-2"
      onPress={() => navigation.popTo('Event', { ...params, screen: 'Dashboard' })}
    />
  )
  return (
    <Page footer={footer}>
      <BlankSlate icon="check" tone="green" title={words.done} text="Your team’s phones pick it up on their own." />
      <ImportCounts report={report} guests={guests} />
      <Callout tone="amber" text={report.warnings.find(({ kind }) => kind === 'full')?.message} />
      {missing.length > 0 && (
        <Fact icon="user-x">{`${counted(missing.length, 'missing ticket')} ${cancelledMissing ? 'cancelled' : 'kept'}.`}</Fact>
      )}
      <Card>
        <MenuRow
          icon="mail"
          label="E-mail links"
          detail={`Send everyone their ${format.words.link}`}
          onPress={() => navigation.replace('Mailings', params)}
        />
        <MenuRow icon={words.icon} label={words.again} {...again} />
      </Card>
      <LineNotes title="Skipped lines" lines={report.skipped} />
    </Page>
  )
}

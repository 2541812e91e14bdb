// What importing a file or typed guests would do, with the questions and corrections that come first.
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { counted } from '@organizer/shared/text.js'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import IconTile from '../../components/IconTile.jsx'
import Loaded from '../../components/Loaded.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import Row from '../../components/Row.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { SPACE } from '../../constants/tokens.js'
import { useListChoices } from '../../hooks/lists/useListChoices.js'
import { useListImport } from '../../hooks/lists/useListImport.js'
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js'
import ColumnChoices from './ColumnChoices.jsx'
import ComingBack from './ComingBack.jsx'
import ImportCounts from './ImportCounts.jsx'
import ImportResult from './ImportResult.jsx'
import LineNotes from './LineNotes.jsx'
import MissingPeople from './MissingPeople.jsx'
import PeopleChanges from './PeopleChanges.jsx'
import Question from './Question.jsx'
import StatusChoices from './StatusChoices.jsx'
import TypePlaces, { TypeChangeNote } from './TypePlaces.jsx'
import Warnings from './Warnings.jsx'

const BLANK_PRICES = [
  { value: 'type', label: 'Their type’s price' },
  { value: 'free', label: 'Nothing, they are free' },
]
const NO_HEADINGS = { option: 'hasHeader', message: 'Without headings, every line is a person.' }

function FileCard({ name, icon, reading, change }) {
  return (
    <Card>
      <Row gap={SPACE.snug}>
        <IconTile icon={icon} />
        <View style={styles.words}>
          <Copy variant="strong" numberOfLines={2}>
            {name}
          </Copy>
          <Copy variant="small" quiet>
            {reading ? 'Reading the list…' : 'Preview only'}
          </Copy>
        </View>
        {reading && <ActivityIndicator size={18} />}
        <SoftButton label="Change" {...change} />
      </Row>
    </Card>
  )
}

function Report({ report, choices: { options, set }, settings }) {
  const { blankPrices } = report
  return (
    <>
      <ImportCounts report={report} guests={options.guests} />
      <Warnings report={report} samePeople={options.samePeople} onSamePeople={(samePeople) => set({ samePeople })} />
      <TypeChangeNote types={settings.types} />
      {blankPrices.count > 0 && (
        <Question
          title="What did they pay?"
          message={`${counted(blankPrices.count, 'ticket has', 'tickets have')} no price. This is what counts as revenue.`}
          choices={BLANK_PRICES}
          value={options.blankPrices ?? blankPrices.choice}
          onAnswer={(choice) => set({ blankPrices: choice })}
        />
      )}
      <ComingBack people={report.comingBack} restore={options.restore} onChange={(restore) => set({ restore })} />
      <PeopleChanges report={report} />
      <MissingPeople
        people={report.missing}
        cancels={Boolean(options.cancelMissing)}
        onChange={(cancelMissing) => set({ cancelMissing })}
      />
      <LineNotes title="Skipped lines" lines={report.skipped} />
      <LineNotes title="Notes" lines={report.notes} />
      <TypePlaces types={settings.types} onType={settings.type} />
    </>
  )
}

/** `file` is `{ name, bytes, options }`. The action `change` leads back to it, and `again` to another after the import. */
export default function ImportPreview({ file, words, change, again }) {
  const choices = useListChoices(file)
  const { query, options, columns } = choices
  const list = useListImport(file, choices)
  useLeaveGuard((options.guests || choices.edited || list.settings.edited) && !list.result)
  if (list.result) return <ImportResult report={list.result} guests={options.guests} words={words} again={again} />

  const { report, refusal } = query.data ?? {}
  const refused = refusal && !refusal.question
  const footer =
    refused && columns.length === 0 ? (
      <MainButton label={words.other} icon={words.icon} {...change} />
    ) : (
      <>
        <Callout tone="red" text={list.failure} />
        <MainButton label={words.start} icon="upload" {...list.start} />
      </>
    )
  return (
    <Page footer={footer}>
      <FileCard
        name={file.name}
        icon={words.icon}
        reading={query.isFetching}
        change={{ ...change, name: words.change, disabled: list.start.busy }}
      />
      {choices.questions.map((question) => (
        <Question
          key={question.option}
          {...question}
          value={options[question.option]}
          onAnswer={(value) => choices.answer(question, value)}
        />
      ))}
      <Loaded query={query} what="the preview">
        {() => refused && <Callout tone="red" title="This list cannot be imported yet" text={refusal.message} />}
      </Loaded>
      {refusal?.question?.option === 'statuses' && <Callout tone="amber" icon="help-circle" text={refusal.message} />}
      {report && <Report report={report} choices={choices} settings={list.settings} />}
      <StatusChoices statuses={choices.statuses} onChange={choices.setStatus} />
      <ColumnChoices
        columns={options.guests && columns.length === 1 ? [] : columns}
        showAll={refused || report?.warnings.some(({ kind }) => kind === 'names')}
        onChange={choices.setColumn}
      />
      <LineNotes title="Titles and headings" lines={report?.passedOver ?? []}>
        <SoftButton label="Read these lines as people" tone="grey" onPress={() => choices.answer(NO_HEADINGS, '0')} />
      </LineNotes>
    </Page>
  )
}

const styles = StyleSheet.create({ words: { flex: 1 } })

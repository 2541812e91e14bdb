// What importing a file would do, with the questions and corrections that come first.
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Choices from '../../components/Choices.jsx'
import Copy from '../../components/Copy.jsx'
import IconTile from '../../components/IconTile.jsx'
import Loaded from '../../components/Loaded.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import Row from '../../components/Row.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js'
import { useListImport, useListPreview } from '../../hooks/lists/useListImport.js'
import ColumnChoices from './ColumnChoices.jsx'
import ImportCounts from './ImportCounts.jsx'
import ImportResult from './ImportResult.jsx'
import LineNotes from './LineNotes.jsx'
import MissingPeople from './MissingPeople.jsx'
import NewTypes from './NewTypes.jsx'

const QUESTION_TITLES = {
  hasHeader: 'Is the first line a heading?',
  dateOrder: 'How are dates written?',
  decimalMark: 'How are prices written?',
  priceIs: 'What is the amount for?',
  quantityIs: 'What does the quantity mean?',
}

function FileCard({ name, reading, change }) {
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="file-text" />
        <View style={styles.words}>
          <Copy variant="strong" numberOfLines={2}>
            {name}
          </Copy>
          <Copy variant="small" quiet>
            {reading ? 'Reading the list…' : 'Preview only'}
          </Copy>
        </View>
        {reading && <ActivityIndicator size={18} />}
        <SoftButton label="Change" name="Change file" {...change} />
      </Row>
    </Card>
  )
}

function Question({ question, onAnswer }) {
  const title = QUESTION_TITLES[question.option]
  return (
    <Card title={title}>
      <Copy variant="small" quiet>
        {question.message}
      </Copy>
      <Choices label={title} options={question.choices} value={question.answer} onChange={onAnswer} />
    </Card>
  )
}

export default function ImportPreview({ file, choose }) {
  const preview = useListPreview(file)
  const { query, questions, columns } = preview
  const list = useListImport(file, preview)
  useLeaveGuard(list.edited && !list.result)
  if (list.result) return <ImportResult report={list.result} choose={choose} />

  const { report, refusal } = query.data ?? {}
  const refused = refusal && !refusal.question
  const footer =
    refused && columns.length === 0 ? (
      <MainButton label="Choose another file" icon="folder" {...choose} />
    ) : (
      <>
        <Callout tone="red" text={list.failure} />
        <MainButton label="Import" icon="upload" {...list.start} disabled={!report || list.start.disabled} />
      </>
    )
  return (
    <Page footer={footer}>
      <FileCard name={file.name} reading={query.isFetching} change={{ ...choose, disabled: list.start.busy }} />
      {questions.map((question) => (
        <Question key={question.option} question={question} onAnswer={(value) => preview.answer(question, value)} />
      ))}
      <Loaded query={query} what="the preview">
        {() => refused && <Callout tone="red" title="This list cannot be imported yet" text={refusal.message} />}
      </Loaded>
      {report && (
        <>
          <ImportCounts report={report} />
          <NewTypes types={list.newTypes} onCapacity={list.setCapacity} />
          <MissingPeople people={report.missing} cancels={list.cancelsMissing} onChange={list.setCancelsMissing} />
          <LineNotes title="Skipped lines" lines={report.skipped} />
          <LineNotes title="Notes" lines={report.notes} />
        </>
      )}
      <ColumnChoices columns={columns} showAll={refused} onChange={preview.setColumn} />
    </Page>
  )
}

const styles = StyleSheet.create({ words: { flex: 1 } })

// Says how to get tickets into an event that has none.
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import MainButton from '../../components/MainButton.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useOpener } from '../../hooks/useOpener.js'

export default function FirstTickets() {
  const open = useOpener()
  const { may } = useEvent()
  const imports = may('transferLists')
  return (
    <Card title="No tickets yet">
      <Copy quiet>
        {imports
          ? 'Import the list from your ticket shop, or type in your guests.'
          : 'They show here once an organizer imports the list.'}
      </Copy>
      {imports && <MainButton label="Import a list" icon="upload" onPress={open('Import')} />}
      {imports && <SoftButton label="Add guests" icon="user-plus" onPress={open('AddGuests')} />}
    </Card>
  )
}

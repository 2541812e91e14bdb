// The way out of a screen that cannot be shown, and so may have no header.
import { useNavigation } from '@react-navigation/native'
import SoftButton from '../components/SoftButton.jsx'

export default function BackToEvents() {
  const navigation = useNavigation()
  return (
    <SoftButton label="Back to your events" icon="arrow-left" ground="none" onPress={() => navigation.popToTop()} />
  )
}

import SignInForm from '../components/staff/SignInForm';

export default function StaffSignInScreen({ navigation }) {
  return <SignInForm onCreateAccount={() => navigation.navigate('StaffSignUp')} />;
}

// One file to Jest, which loads React Native anew for each.
import './background-check'
import './compose'
import './links'
import './list'
import './notifications'
import './permissions'
import './sign-in'
import './social-sign-in'

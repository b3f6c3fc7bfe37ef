// Jest loads React Native anew for each test file, which takes longer than these flows do.
import './everyday'
import './helper'
import './otherScreens'
import './setbacks'
import './sharing'

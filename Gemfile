source 'https://rubygems.org'

ruby ">= 2.6.10"

# Earlier releases cannot read the Xcode project's synchronized folders.
gem 'cocoapods', '>= 1.16.2'
gem 'xcodeproj', '>= 1.27.0'

# Other releases of these break the build.
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'concurrent-ruby', '< 1.3.4'

# Ruby 3.4.0 has removed some libraries from the standard library.
gem 'bigdecimal'
gem 'logger'
gem 'benchmark'
gem 'mutex_m'
gem 'nkf'
